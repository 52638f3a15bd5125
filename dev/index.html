<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>Thumbwheel on a simulated phone</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./page/styles/index.css" />
    </head>
    <body>
        <div id="page">
            <p class="starting">
                Starting the phone. The first start compiles the libraries, which takes a while.
            </p>
        </div>
        <script type="module" src="./main.tsx"></script>
    </body>
</html>
