import { getDeviceState, watchDeviceValue } from './deviceStore';

class DisconnectableRequest extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | Document | null): void {
    const failRequest = (): void => {
      this.dispatchEvent(new ProgressEvent('error'));
      this.abort();
    };
    if (!getDeviceState().isOnline) {
      setTimeout(failRequest);
      return;
    }
    this.addEventListener('loadend', watchDeviceValue('isOnline', failRequest));
    super.send(body);
  }
}

class DisconnectableSocket extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (!getDeviceState().isOnline) this.close();
    this.addEventListener(
      'close',
      watchDeviceValue('isOnline', () => this.close()),
    );
  }
}

/** Fails new and in-flight requests and sockets while the device is offline. */
export function simulateOffline(): void {
  window.XMLHttpRequest = DisconnectableRequest;
  window.WebSocket = DisconnectableSocket;

  const nativeFetch = window.fetch;
  window.fetch = async (input, init) => {
    const request = new Request(input, init);
    if (!getDeviceState().isOnline && request.url.startsWith('http')) {
      throw new TypeError(`The device is offline: ${request.url}`);
    }
    return nativeFetch(request);
  };
}
