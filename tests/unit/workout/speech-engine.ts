const WORD_MS = 350;

let queue: string[] = [];
const heard: string[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function speakNext() {
  if (queue.length === 0) return;
  timer = setTimeout(() => (heard.push(queue.shift()!), speakNext()), queue[0].split(' ').length * WORD_MS);
}

/** Stands in for expo-speech: words take time, `speak` queues, and `stop` cuts off and empties the queue. */
export const engine = {
  getAvailableVoicesAsync: jest.fn(async () => [{ identifier: 'Samantha', language: 'en-US' }]),
  isSpeakingAsync: async () => queue.length > 0,
  speak(text: string) {
    if (queue.push(text) === 1) speakNext();
  },
  async stop() {
    clearTimeout(timer);
    if (queue.length > 0) heard.push(`cut off: ${queue[0]}`);
    queue = [];
  },
  /** What has been said to its end, or cut off, since the last call. */
  take: () => heard.splice(0),
};
