// Stands for a package that metro.config.js leaves out of the app.
