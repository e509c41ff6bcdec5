import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/remote/api';
import { dropFromList } from '@/lib/remote/query-client';
import { useApiQuery } from '@/hooks/remote/useApiQuery';

const NOTICES = ['notices'];

/** News of the user's teams. The poll for changes says when there is any, so it is not asked for each minute. */
export const useNotices = () => useApiQuery(NOTICES, '/me/notices');

export const useDismissNotice = (id) =>
  useMutation({ mutationFn: () => api.delete(`/me/notices/${id}`), onSuccess: () => dropFromList(NOTICES, id) });
