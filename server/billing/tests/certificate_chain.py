"""A certificate chain with the structure of the App Store's."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from course.tests.builders import NOW

LEAF_MARKER = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_MARKER = "1.2.840.113635.100.6.2.1"
VALIDITY = timedelta(days=365)


class KeyPair:
    def __init__(self, common_name, issuer=None, *, is_ca, marker=None):
        self.key = ec.generate_private_key(ec.SECP384R1() if is_ca else ec.SECP256R1())
        self.name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
        issuer = issuer or self
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(NOW - VALIDITY)
            .not_valid_after(NOW + VALIDITY)
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        )
        if marker:
            extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker), b"\x05\x00")
            builder = builder.add_extension(extension, critical=False)
        self.der = builder.sign(issuer.key, hashes.SHA384()).public_bytes(Encoding.DER)


def sign_transaction(
    claims,
    root,
    *,
    leaf_marker=LEAF_MARKER,
    intermediate_marker=INTERMEDIATE_MARKER,
    is_intermediate_ca=True,
    signing_key=None,
):
    intermediate = KeyPair("CA", root, is_ca=is_intermediate_ca, marker=intermediate_marker)
    leaf = KeyPair("Leaf", intermediate, is_ca=False, marker=leaf_marker)
    chain = [b64encode(pair.der).decode() for pair in [leaf, intermediate, root]]
    return jwt.encode(
        claims, jwt.Key.load(signing_key or leaf.key, "ES256"), "ES256", headers={"x5c": chain}
    )
