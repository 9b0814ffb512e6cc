const { port1, port2 } = new MessageChannel();
const paused: (() => void)[] = [];
port1.onmessage = () => paused.shift()?.();

/** By a message, since browsers hold each timer of a chain for 4 ms, and in a hidden tab for a second. */
export function pause(): Promise<void> {
  return new Promise((resolve) => {
    paused.push(resolve);
    port2.postMessage('resume');
  });
}
