import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

export const showToast = (message, options) =>
  useToast.setState({ toast: { message, tone: 'good', ...options } });

export const hideToast = () => useToast.setState({ toast: null });
