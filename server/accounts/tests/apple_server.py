"""A loopback server with Apple's key, token and revocation endpoints, and keys of its own."""

import hashlib
import json
import threading
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from jwt.algorithms import RSAAlgorithm

from accounts.apple_gateway import APPLE_ISSUER

CLIENT_ID = "app.moonstep.test"
CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
NONCE = "the-nonce-of-the-app"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class AppleHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        self.send_json(200, {"keys": [key | {"kid": "key-1", "use": "sig", "alg": "RS256"}]})

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        jwt.decode(
            form["client_secret"],
            jwt.Key.load(CLIENT_KEY.public_key(), "ES256"),
            ["ES256"],
            audience=APPLE_ISSUER,
            subject=form["client_id"],
        )
        if self.server.failure_status:
            self.send_json(self.server.failure_status, {"error": "invalid_request"})
        elif self.path == "/auth/revoke":
            self.server.revoked_tokens.append(form["token"])
            self.send_json(200, {})
        elif identity_token := self.server.identity_tokens.pop(form["code"], None):
            self.send_json(200, {"id_token": identity_token, "refresh_token": "apple-refresh"})
        else:
            self.send_json(400, {"error": "invalid_grant"})

    def send_json(self, status, body):
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, *arguments):
        pass


class AppleServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), AppleHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/auth"
        self.identity_tokens = {}
        self.revoked_tokens = []
        self.failure_status = None

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=[0.01]).start()
        return self

    def __exit__(self, *exception):
        self.shutdown()
        self.server_close()

    def authorize(self, signing_key=SIGNING_KEY, **overrides):
        """Return the body of `POST /auth/apple`. An override of None omits that claim."""
        claims = {
            "iss": APPLE_ISSUER,
            "aud": CLIENT_ID,
            "exp": int(time.time()) + 600,
            "sub": "001234.abcdef",
            "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
            "email": "ada@example.com",
            "email_verified": "true",
        } | overrides
        claims = {name: value for name, value in claims.items() if value is not None}
        key = jwt.Key.load(signing_key, "RS256")
        self.identity_tokens["code-1"] = jwt.encode(claims, key, "RS256", {"kid": "key-1"})
        return {"code": "code-1", "nonce": NONCE}
