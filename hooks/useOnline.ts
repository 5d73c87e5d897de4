import { useAppSelector } from './useStore';

export const useOnline = () => useAppSelector((state) => state.connection.online);
