import {useState, useTransition} from 'react';

export type Task = {
  isRunning: boolean;
  failure: string | null;
  run(work: () => Promise<void>): void;
};

export const useTask = (): Task => {
  const [isRunning, start] = useTransition();
  const [failure, setFailure] = useState<string | null>(null);

  return {
    isRunning,
    failure,
    run: work => {
      setFailure(null);
      start(() => work().catch(error => setFailure(String(error))));
    },
  };
};
