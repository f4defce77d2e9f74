import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { api, TAGS } from '../api/api';
import { openSocket } from '../api/socket';
import { useDevice } from './useDevice';
import { useOnForeground } from './useOnForeground';
import { useSession } from './useSession';

/** Refreshes what the server says has changed, and all that is open once a dropped socket is back. */
export const useLiveUpdates = () => {
  const dispatch = useDispatch();
  const { Socket, network } = useDevice();
  const { config, session, onSignedOut } = useSession();
  const socket = useRef();

  useOnForeground(() => socket.current.reconnect());
  useEffect(
    () =>
      setupListeners(dispatch, (_, { onOnline }) => {
        socket.current = openSocket({
          Socket,
          apiUrl: config.apiUrl,
          token: session.token,
          onSignedOut,
          onReady: () => dispatch(onOnline()),
          onEvent: ({ type }) =>
            dispatch(api.util.invalidateTags(TAGS.filter(tag => type.startsWith(`${tag}.`)))),
        });
        const unsubscribe = network.subscribe(
          () => network.isOnline() && socket.current.reconnect(),
        );

        return () => {
          unsubscribe();
          socket.current.close();
        };
      }),
    [dispatch, Socket, network, config, session, onSignedOut],
  );
};
