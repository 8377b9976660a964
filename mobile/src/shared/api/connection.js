import { create } from 'zustand';

export const useConnection = create(() => ({ online: true }));

export const reportReachable = (online) => useConnection.setState({ online });

/** False without a network, and from a timeout or dropped connection until the server answers. */
export const useOnline = () => useConnection((connection) => connection.online);
