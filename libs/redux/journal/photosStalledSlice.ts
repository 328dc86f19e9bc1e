import { createSlice } from '@reduxjs/toolkit';

/** Whether the latest upload failed to get through, which holds up those behind it too. */
export const photosStalledSlice = createSlice({
  name: 'photosStalled',
  initialState: false as boolean,
  reducers: { uploadStarted: () => false, uploadStalled: () => true },
});

export const { uploadStarted, uploadStalled } = photosStalledSlice.actions;
