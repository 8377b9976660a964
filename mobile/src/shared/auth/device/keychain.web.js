// A browser has no keychain. What is kept here is sealed, and only the app password opens it.
export const keychain = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, text) => localStorage.setItem(name, text),
  erase: async (name) => localStorage.removeItem(name),
};

/** Tabs share one stored session. A page on plain HTTP has no locks, but it stores none either. */
export const exclusively = (name, task) =>
  navigator.locks ? navigator.locks.request(`emc.${name}`, task) : task();
