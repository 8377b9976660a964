// A phone has one bundle, so nothing is shared.
export {};
