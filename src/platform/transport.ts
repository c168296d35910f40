import axios, { isAxiosError } from 'axios';
import type { HttpTransport } from '../shared/services/transport';

export const transport: HttpTransport = async ({ headers, body, onProgress, ...request }) => {
  const response = await axios
    .request<string>({
      ...request,
      // `false` leaves out the header that axios would add.
      headers: { Accept: false, ...headers },
      data: body,
      adapter: 'xhr',
      // Only in text mode does the cause of a failure reach JavaScript.
      responseType: 'text',
      transformResponse: [],
      validateStatus: null,
      withCredentials: false,
      withXSRFToken: false,
      // Android does not count the bytes of a text answer, so the text so far stands in for them.
      onDownloadProgress: ({ event }) => onProgress(event.target.responseText.length),
    })
    .catch((error: unknown) => {
      // An axios error holds the request and so the token. Only the platform's words go on.
      const xhr: XMLHttpRequest | undefined = isAxiosError(error) ? error.request : undefined;
      throw new Error(xhr?.responseText);
    });
  const xhr: XMLHttpRequest = response.request;
  return {
    status: response.status,
    url: xhr.responseURL,
    contentType: String(response.headers['content-type'] ?? ''),
    body: response.data,
  };
};
