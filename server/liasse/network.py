from ipaddress import ip_address


def is_loopback(host: str | None) -> bool:
    try:
        return host == "localhost" or ip_address(str(host).strip("[]")).is_loopback
    except ValueError:
        return False
