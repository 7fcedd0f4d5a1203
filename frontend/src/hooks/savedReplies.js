import { savedReplySchema } from "@cuebrief/domain/schemas/messages";
import { api } from "../api/client";
import { useApiForm } from "./useApiForm";
import { useApiMutation } from "./useApiMutation";
import { usePagedQuery } from "./useApiQuery";

const PATH = "/staff/saved-replies";

export const useSavedReplies = (params) => usePagedQuery(PATH, { params });

/** Edits the reply with `id`, or creates one if there is no `id`. */
export const useSavedReplyForm = ({ id, title = "", body = "" }, onSuccess) =>
    useApiForm({
        schema: savedReplySchema,
        defaultValues: { title, body },
        sendRequest: (fields) => (id ? api.put(`${PATH}/${id}`, fields) : api.post(PATH, fields)),
        onSuccess,
    });

export const useDeleteSavedReply = (id) => useApiMutation(() => api.delete(`${PATH}/${id}`));
