import json
from dataclasses import dataclass

import httpx

from tests.transactions.records import build_push


@dataclass
class Device:
    """A signed-in user's calls to the API."""

    client: httpx.AsyncClient
    headers: dict

    async def post(self, path, body):
        # json.dumps escapes a lone surrogate, which httpx's own encoder refuses.
        headers = {**self.headers, "Content-Type": "application/json"}
        return await self.client.post(path, content=json.dumps(body), headers=headers)

    async def push(self, *transactions, **other_records):
        response = await self.post("/sync/push", build_push(*transactions, **other_records))
        return response.json()["results"]

    async def push_transaction(self, transaction, **changes):
        [result] = await self.push({**transaction, **changes})
        return result

    async def push_customer(self, customer, **changes):
        [result] = await self.push(customers=[{**customer, **changes}])
        return result

    async def recalculate(self, transaction):
        return await self.post("/transactions/recalc", transaction)

    async def list_submissions(self, **params):
        response = await self.client.get("/admin/submissions", params=params, headers=self.headers)
        return response.json()

    async def resolve(self, result, action, **fields):
        body = {"action": action, "version": result["version"], **fields}
        return await self.post(f"/admin/submissions/{result['id']}/resolve", body)
