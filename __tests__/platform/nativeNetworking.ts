import { Agent } from 'node:https';
import { Platform } from 'react-native';
import { send } from '../../dev/node/transport';

/** Node's own, kept from before React Native's takes its place. */
const { AbortController } = globalThis;

const UNTRUSTED = {
  ios: 'The certificate for this server is invalid.',
  android:
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
};

/** The native half of React Native's `XMLHttpRequest`, over real HTTPS. */
export function nativeNetworking(emit) {
  const running = new Map();
  const sent = [];
  let agent = new Agent();

  async function run(id, request) {
    const { method, url, headers, data } = request;
    const controller = new AbortController();
    let received = 0;
    running.set(id, controller);
    sent.push(request);
    try {
      if (new URL(url).hostname !== 'localhost') throw new Error('No route to host');
      const { signal } = controller;
      const answer = await send(agent, { method, url, headers, body: data.string, signal });
      emit('didReceiveNetworkResponse', [id, answer.statusCode, answer.headers, url]);
      for await (const text of answer.setEncoding('utf8')) {
        received += text.length;
        // Android does not count the bytes of an answer that it reads as text.
        const loaded = Platform.select({ ios: received, android: -1 });
        emit('didReceiveNetworkIncrementalData', [id, text, loaded, -1]);
      }
      emit('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      const untrusted = error.code === 'UNABLE_TO_VERIFY_LEAF_SIGNATURE';
      emit('didCompleteNetworkResponse', [
        id,
        untrusted ? Platform.select(UNTRUSTED) : error.message,
      ]);
    }
  }

  const sendRequest = {
    ios(request, onCreated) {
      const id = running.size + 1;
      onCreated(id);
      run(id, request);
    },
    android(method, url, id, headers, data, ...options) {
      const withCredentials = options.at(-1);
      run(id, { method, url, headers: Object.fromEntries(headers), data, withCredentials });
    },
  };

  return {
    sent,
    /** As when the user installs a CA. Without one, only public CAs are trusted. */
    trust(ca) {
      agent = new Agent({ ca });
    },
    module: {
      sendRequest: (...request) => Platform.select(sendRequest)(...request),
      abortRequest: id => running.get(id).abort(),
    },
  };
}
