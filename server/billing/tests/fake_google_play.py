"""A loopback server in place of Google's token endpoint and the Play Developer API."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

ACCESS_TOKEN = "fake-access-token"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.moonstep/purchases/"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.rfile.read(int(self.headers.get("Content-Length", 0)))
        path = self.path.removeprefix(PURCHASES_PATH)
        self.server.requested_paths.append(path)
        status, body = self.server.responses.get(path, (404, {}))
        if path != "/token" and self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            status, body = 401, {}
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    do_POST = do_GET  # noqa: N815


class FakeGooglePlay(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        # (status, body) by path. An API path is relative to PURCHASES_PATH.
        self.responses = {"/token": (200, {"access_token": ACCESS_TOKEN, "expires_in": 3600})}
        self.requested_paths = []

    def build_service_account(self):
        private_key = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        return {
            "type": "service_account",
            "client_email": "billing@moonstep.test",
            "private_key": private_key.decode(),
            "token_uri": f"{self.url}/token",
        }
