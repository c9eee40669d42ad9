/** Plays readings of these sizes, in g, through the browser's own motion event. */
export const move = (page, readings) =>
  page.evaluate((sizes) => {
    for (const g of sizes) {
      const accelerationIncludingGravity = { x: g * 9.81, y: 0, z: 0 };
      window.dispatchEvent(new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }));
    }
  }, readings);

export const shake = (page) => move(page, [3, 1, 3]);

/** Sends the page to the background or brings it back, with the wall clock moved by `skipMs`. */
export const setVisible = (page, visible, skipMs = 0) =>
  page.evaluate(
    ([state, skip]) => {
      const { now } = Date;
      Date.now = () => now() + skip;
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    [visible ? 'visible' : 'hidden', skipMs],
  );
