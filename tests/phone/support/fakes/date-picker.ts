/** Android's date dialog, which is a window of its own and outlives the screen that opened it unless dismissed. */
export const dateDialog = { answer: null };

export default {
  open: () => new Promise((resolve) => (dateDialog.answer ??= resolve)),
  async dismiss() {
    const { answer } = dateDialog;
    dateDialog.answer = null;
    answer?.({ action: 'dismissedAction' });
    return answer !== null;
  },
};
