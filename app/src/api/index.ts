export { type Api, createApi, noContent } from './client';
export {
  ApiError,
  type ApiErrorKind,
  asApiError,
  isRefusal,
  messageOf,
  ShowableError,
} from './errors';
export { healthUrl, parseServerAddress, serverName } from './serverAddress';
