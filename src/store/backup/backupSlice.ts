import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

export const backupStateSchema = z.object({});

const initialState: z.infer<typeof backupStateSchema> = {};

export const backupReducer = createSlice({ name: 'backup', initialState, reducers: {} }).reducer;
