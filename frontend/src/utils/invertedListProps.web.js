const LINE_HEIGHT = 40;

// react-native-web inverts a list with a transform. It corrects the mouse wheel but not the keys.
const scrollByKey = (event) => {
    const list = event.currentTarget;
    const pageHeight = list.clientHeight - LINE_HEIGHT;
    const distance = {
        ArrowUp: LINE_HEIGHT,
        ArrowDown: -LINE_HEIGHT,
        PageUp: pageHeight,
        PageDown: -pageHeight,
        Home: list.scrollHeight,
        End: -list.scrollHeight,
    }[event.key];
    if (!distance) return;
    event.preventDefault();
    list.scrollTop += distance;
};

export const INVERTED_LIST_PROPS = { inverted: true, tabIndex: 0, onKeyDown: scrollByKey };
