import { onlineManager } from '@tanstack/react-query';

import { withDeadline } from '../deadline';

export const NO_CONTENT = 204;

const fetchWhole: typeof fetch = async (input, init) => {
  const response = await fetch(input, init);
  const { ok, status, statusText, headers } = response;
  const body = (await response.text()) || null;
  // The SDK reads an empty body as null, which would pass for "there is no such thing".
  return new Response(body, { status: ok && !body ? NO_CONTENT : status, statusText, headers });
};

/** A fetch whose deadline covers the body. Whether it gets an answer decides if we are online. */
export const boundedFetch: typeof fetch = async (input, init) => {
  const request = new AbortController();
  try {
    const response = await withDeadline(fetchWhole(input, { ...init, signal: request.signal }));
    onlineManager.setOnline(true);
    return response;
  } catch (error) {
    request.abort();
    onlineManager.setOnline(false);
    throw error;
  }
};
