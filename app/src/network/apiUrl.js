export default process.env.EXPO_PUBLIC_API_URL;
