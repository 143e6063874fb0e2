import { useEffect, useState } from 'react';

import { useApplication } from '../../context/ApplicationContext';
import { createTask, type Task } from '../../core/task';

type TaskResult<Value> =
  | { status: 'pending' | 'failed'; value?: undefined }
  | { status: 'done'; value: Value };

/** Runs `computeValue` in time slices, and again when its identity changes. */
export function useTaskResult<Value>(
  computeValue: (task: Task) => Promise<Value>,
): TaskResult<Value> {
  const { clock } = useApplication();
  const [settled, setSettled] = useState<{
    computeValue: typeof computeValue;
    result: TaskResult<Value>;
  }>();
  useEffect(() => {
    const controller = new AbortController();
    function storeResult(result: TaskResult<Value>) {
      if (!controller.signal.aborted) {
        setSettled({ computeValue, result });
      }
    }
    computeValue(createTask({ clock, signal: controller.signal })).then(
      value => storeResult({ status: 'done', value }),
      () => storeResult({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [clock, computeValue]);
  return settled?.computeValue === computeValue
    ? settled.result
    : { status: 'pending' };
}
