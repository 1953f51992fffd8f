import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

export const syncStatusStateSchema = z.object({});

const initialState: z.infer<typeof syncStatusStateSchema> = {};

export const syncStatusReducer = createSlice({ name: 'syncStatus', initialState, reducers: {} }).reducer;
