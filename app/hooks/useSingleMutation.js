import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

/** useMutation whose `mutate` ignores calls while one is running, including a second tap before the next render. */
export const useSingleMutation = (options) => {
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled: (...args) => {
      isRunningRef.current = false;
      return options.onSettled?.(...args);
    },
  });

  const mutate = (variables, callbacks) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(variables, callbacks);
  };

  return { ...mutation, mutate };
};
