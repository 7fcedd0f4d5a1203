import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useApiMutation } from "./useApiMutation";

/**
 * A form that validates with the API's `schema` and submits with `sendRequest(values)`.
 * Returns useForm's methods, plus `submit`, `isSaving`, and `error` for a failure that belongs to
 * no field. The server's field errors appear under their inputs.
 */
export const useApiForm = ({ schema, defaultValues, sendRequest, onSuccess }) => {
    const form = useForm({ resolver: zodResolver(schema), defaultValues });

    const listFieldErrors = (error) =>
        Object.entries(error?.errors ?? {}).filter(([name]) => name in defaultValues);

    const mutation = useApiMutation(sendRequest, {
        onSuccess: (data) => onSuccess?.(data),
        onError: (error) => {
            for (const [name, message] of listFieldErrors(error)) form.setError(name, { message });
        },
    });

    return {
        ...form,
        submit: form.handleSubmit((values) => {
            // The Enter key can submit again while the button is disabled.
            if (!mutation.isPending) mutation.mutate(values);
        }),
        isSaving: mutation.isPending,
        error: listFieldErrors(mutation.error).length > 0 ? null : mutation.error,
    };
};
