import { SORTS } from './filters';
import { keyOf, object, text } from '../validation';

export const MAX_SAVED_SEARCHES = 50;
export const SEARCH_NAME_LENGTH = 120;

export const searchNameSchema = object({ name: text(SEARCH_NAME_LENGTH).required() });

export const sortSchema = object({
  sort: keyOf(SORTS)
    .transform((sort) => sort ?? undefined)
    .default('newest'),
});
