// Covered screens stay in the DOM, hidden. Role locators skip them; getVisibleText does so for text.

export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

export const getTextbox = (scope, name) => scope.getByRole("textbox", { name, exact: true });

/** Locates a SectionCard by its title. */
export const getCard = (scope, title) => scope.getByRole("region", { name: title, exact: true });

export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });
