import json


def submit_purchase(user, transaction_id="first", *, is_trial=False, account_token=None):
    """Send the receipt that dev/fakeBilling.ts would return, and return the response."""
    receipt = {
        "transactionId": transaction_id,
        "productId": "premium_monthly",
        "accountToken": account_token or user.id,
        "isTrial": is_trial,
    }
    body = {"store": "app_store", "token": json.dumps(receipt)}
    return user.post("/billing/receipts", json=body)
