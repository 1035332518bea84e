import axios, {type AxiosInstance} from 'axios';

/** Gives every reply as text, whatever its status, for the caller to judge. */
export function createHttpClient(userAgent: string): AxiosInstance {
  return axios.create({
    headers: {'User-Agent': userAgent},
    responseType: 'text',
    validateStatus: () => true,
  });
}
