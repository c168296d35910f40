export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  /** Told how many bytes have arrived so far. */
  onProgress(bytes: number): void;
}

export interface HttpAnswer {
  status: number;
  /** Where the answer came from. A phone follows redirects whether asked to or not. */
  url: string;
  contentType: string;
  body: string;
}

/**
 * Sends one request and resolves for any status. Without an answer it rejects with a plain `Error`
 * that holds the platform's own words and nothing of the request.
 */
export type HttpTransport = (request: HttpRequest) => Promise<HttpAnswer>;
