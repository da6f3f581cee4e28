import { createSlice, nanoid } from '@reduxjs/toolkit';

import { selectUser } from '../auth/sessionSlice';

const NO_EDITS = [];

/**
 * Unsent appliance edits, oldest first, by user id. They outlive an expired session, and only
 * their author's next session can read or send them.
 */
export const editQueueSlice = createSlice({
  name: 'editQueue',
  initialState: { editsByUserId: {} },
  reducers: {
    editQueued: {
      prepare: ({ userId, type, appliance }) => ({
        payload: { userId, edit: { editId: nanoid(), type, appliance } },
      }),
      reducer: ({ editsByUserId }, { payload: { userId, edit } }) => {
        editsByUserId[userId] = [...(editsByUserId[userId] ?? []), edit];
      },
    },
    /** The payload's `savedEdit` is the edit as the server stored it, or null after a refusal. */
    editSettled: ({ editsByUserId }, { payload: { userId, editId } }) => {
      const remainingEdits = editsByUserId[userId]?.filter((edit) => edit.editId !== editId);
      if (remainingEdits?.length) editsByUserId[userId] = remainingEdits;
      else delete editsByUserId[userId];
    },
    editsDiscarded: ({ editsByUserId }, { payload: { userId } }) => {
      delete editsByUserId[userId];
    },
  },
});

export const { editQueued, editSettled, editsDiscarded } = editQueueSlice.actions;

export function selectUnsentEdits(state) {
  return editQueueSlice.selectSlice(state).editsByUserId[selectUser(state)?.id] ?? NO_EDITS;
}
