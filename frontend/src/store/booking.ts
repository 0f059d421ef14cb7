import { createSlice } from '@reduxjs/toolkit';

export const bookingSlice = createSlice({ name: 'booking', initialState: {}, reducers: {} });
