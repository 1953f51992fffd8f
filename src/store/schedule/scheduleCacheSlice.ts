import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

export const scheduleCacheStateSchema = z.object({});

const initialState: z.infer<typeof scheduleCacheStateSchema> = {};

export const scheduleCacheReducer = createSlice({
  name: 'scheduleCache',
  initialState,
  reducers: {},
}).reducer;
