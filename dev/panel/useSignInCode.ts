import axios from 'axios';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 700;

/** The newest code in the dev inbox, polled while `isSignedOut`. */
export function useSignInCode(apiUrl: string, isSignedOut: boolean): string | undefined {
  const [code, setCode] = useState<string>();

  useEffect(() => {
    if (!isSignedOut) return;
    const interval = setInterval(() => {
      axios.get<{ messages: { code: string }[] }>(`${apiUrl}/dev/inbox`).then(
        ({ data }) => setCode(data.messages[0]?.code),
        () => setCode(undefined),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiUrl, isSignedOut]);

  return isSignedOut ? code : undefined;
}
