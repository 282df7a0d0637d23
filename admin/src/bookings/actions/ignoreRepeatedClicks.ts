/**
 * For a button whose row leaves its list once it is handled. The second click of a double click
 * could otherwise land on the button of the next guest.
 */
export function ignoreRepeatedClicks(onClick: () => void): (event: { detail: number }) => void {
  return ({ detail: clickCount }) => {
    if (clickCount <= 1) onClick();
  };
}
