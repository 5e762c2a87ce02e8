import { useEffect, useState } from 'react';

type RequestResult<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; value: Value };

/** Calls `sendRequest`, which must keep its identity, on mount and on each `reloadRequest`. */
export function useRequest<Value>(sendRequest: () => Promise<Value>) {
  const [result, setResult] = useState<RequestResult<Value>>({ status: 'loading' });
  const isLoading = result.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    sendRequest().then(
      (value) => setResult({ status: 'loaded', value }),
      () => setResult({ status: 'failed' }),
    );
  }, [isLoading, sendRequest]);

  const reloadRequest = () => setResult({ status: 'loading' });
  return [result, reloadRequest] as const;
}
