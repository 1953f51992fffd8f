// Every browser has crypto.getRandomValues.
export {};
