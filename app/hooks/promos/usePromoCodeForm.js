import { useState } from "react";

import { getPromoDiscount } from "../../api/generated/operations";
import { useSingleMutation } from "../useSingleMutation";

/** Checks a typed code against an order, and passes the server's spelling of an accepted one to `onApply`. */
export const usePromoCodeForm = ({ service, total, onApply }) => {
  const [text, setText] = useState("");
  const { mutate, reset, isPending, error } = useSingleMutation({
    mutationFn: (code) => getPromoDiscount({ code, service, total }),
    onSuccess: ({ code }) => onApply(code),
  });
  const code = text.trim();

  return {
    text,
    changeText: (nextText) => {
      setText(nextText);
      if (error) reset();
    },
    canSubmit: code !== "",
    submitCode: () => code && mutate(code),
    isPending,
    error,
  };
};
