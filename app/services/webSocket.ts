export interface WebSocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also follows a failed connection attempt. */
  onClose: () => void;
}

export interface WebSocketConnection {
  /** The connection must have opened. */
  send(text: string): void;
  close(): void;
}

export type OpenWebSocket = (url: string, handlers: WebSocketHandlers) => WebSocketConnection;

export const openNativeWebSocket: OpenWebSocket = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = (event) => onMessage(event.data as string);
  socket.onclose = onClose;
  return socket;
};
