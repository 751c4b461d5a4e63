export const phrasebookScreens = [];
