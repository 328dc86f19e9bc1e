import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { LANGUAGE_CODES, type Language } from '../../localization/languages';

export const chosenLanguageSchema = v.object({ chosen: v.nullable(v.picklist(LANGUAGE_CODES)) });

/** With none chosen, the app follows the phone. */
export const languageSlice = createSlice({
  name: 'language',
  initialState: { chosen: null as Language | null },
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language | null>) {
      state.chosen = payload;
    },
  },
});

export const { languageChosen } = languageSlice.actions;
