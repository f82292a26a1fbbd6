import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import type { z } from 'zod';
import { WeatherError } from '../weatherError';

const NO_CONTENT = 204;

/** The reply's body, checked against `schema`. A reply with no content is checked as `undefined`. */
export async function getJson<T>(
  url: string,
  schema: z.ZodType<T>,
  request: Pick<AxiosRequestConfig, 'params' | 'headers' | 'signal'>,
): Promise<T> {
  const response = await axios
    .get<unknown>(url, { ...request, withCredentials: false })
    .catch((error: unknown) => {
      throw new WeatherError(isAxiosError(error) && error.response ? 'refused' : 'unreachable');
    });
  const body = schema.safeParse(response.status === NO_CONTENT ? undefined : response.data);
  if (!body.success) throw new WeatherError('malformed');
  return body.data;
}
