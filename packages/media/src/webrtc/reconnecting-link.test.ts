import { expect, test, vi } from 'vitest';
import { ReconnectingLink } from './reconnecting-link';

vi.mock('./peer-connection', () => ({
  PeerConnection: class {
    constructor(readonly round: number) {}
    get handshake() {
      return { round: this.round };
    }
    applyRemoteHandshake = vi.fn();
    close = vi.fn();
  },
}));

test("a recreated offerer continues after the answerer's round", () => {
  const listener = { onHandshakeChange: vi.fn(), onStateChange: vi.fn(), onMessage: vi.fn() };
  const link = new ReconnectingLink(true, {}, listener);
  link.applyRemoteHandshake({ round: 3, sdp: '', candidates: [] });
  expect(link.handshake?.round).toBe(4);
});
