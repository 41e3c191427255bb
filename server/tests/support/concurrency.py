from concurrent.futures import ThreadPoolExecutor


def run_concurrently(function, arguments):
    arguments = list(arguments)
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
