from base64 import b64decode

PNG = b64decode(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=="
)
FIELDS = {
    "signer": "Luis Ortega",
    "signedAt": "2027-03-12T18:30:00-08:00",
    "signedTotal": "548.00",
    "customerId": "01-BAYVIEW",
    "orderNumber": "0020011",
}
