interface Network {
  condition: 'up' | 'down' | 'losing replies';
  /** What the server answered at `path`, whether or not that arrived. */
  statuses: (path: string) => number[];
}

/** Lets the tests of a file drop requests on their way to the real server, or its replies. */
export function faultyNetwork(): Network {
  let answers: Response[] = [];
  const network: Network = {
    condition: 'up',
    statuses: (path) => answers.filter(({ url }) => url.endsWith(path)).map(({ status }) => status),
  };

  const send = globalThis.fetch;
  globalThis.fetch = async (...request) => {
    const { condition } = network;
    if (condition !== 'down') {
      const answer = await send(...request);
      answers.push(answer);
      if (condition === 'up') return answer;
    }
    throw new TypeError('Network request failed');
  };

  beforeEach(() => {
    network.condition = 'up';
    answers = [];
  });
  return network;
}
