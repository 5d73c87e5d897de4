import { email, object, string, type InferType } from './validation';

export const signInSchema = object({
  email: email().required(),
  password: string().max(200).required(),
});
export type Credentials = InferType<typeof signInSchema>;
