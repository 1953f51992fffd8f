import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

export const scheduleFilterStateSchema = z.object({});

const initialState: z.infer<typeof scheduleFilterStateSchema> = {};

export const scheduleFilterReducer = createSlice({
  name: 'scheduleFilter',
  initialState,
  reducers: {},
}).reducer;
