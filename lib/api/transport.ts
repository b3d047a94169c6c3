import { onlineManager } from '@tanstack/react-query';

import { withDeadline } from '../deadline';

const fetchWhole: typeof fetch = async (input, init) => {
  const response = await fetch(input, init);
  const { status, statusText, headers } = response;
  return new Response((await response.text()) || null, { status, statusText, headers });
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
