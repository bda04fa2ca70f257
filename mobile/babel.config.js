module.exports = {
    presets: ['babel-preset-expo'],
    // Rewrites imports from Paper's index, so that only the imported components are bundled.
    env: { production: { plugins: ['react-native-paper/babel'] } }
};
