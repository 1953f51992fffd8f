import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

export const syncProgressStateSchema = z.object({});

const initialState: z.infer<typeof syncProgressStateSchema> = {};

export const syncProgressReducer = createSlice({ name: 'syncProgress', initialState, reducers: {} }).reducer;
